module.exports = {
  dialect: "sqlite",
  driver: "expo",
  casing: "snake_case",
  schema: "./app/database/schema/*.js",
  out: "./app/database/migrations",
};
