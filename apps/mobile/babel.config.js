module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro loads `import()` itself; jest needs it turned into `require`.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
