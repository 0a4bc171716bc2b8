<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Link no longer available · Lotmark</title>
    <style>
      body {
        display: grid;
        min-height: 100vh;
        margin: 0;
        place-content: center;
        background: #000;
        color: #f5f5f4;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 24rem;
        padding: 24px;
      }
      header {
        color: #ffb020;
        font-weight: 700;
      }
      h1 {
        margin: 24px 0 4px;
        font-size: 22px;
        line-height: 1.3;
      }
      p {
        margin: 0;
        color: #a3a3a0;
      }
    </style>
  </head>
  <body>
    <main>
      <header>Lotmark</header>
      <h1>This link is no longer available</h1>
      <p>It has expired or was turned off. Ask the inspector for a new one.</p>
      <section lang="vi">
        <h1>Liên kết này không còn hiệu lực</h1>
        <p>Liên kết đã hết hạn hoặc đã bị tắt. Hãy đề nghị người kiểm hàng gửi liên kết mới.</p>
      </section>
    </main>
  </body>
</html>
