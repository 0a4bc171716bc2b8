module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // drizzle's migrations import their .sql files as strings.
    plugins: [["inline-import", { extensions: [".sql"] }]],
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
