module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    // A phone needs each worklet's source a second time, as text for its UI thread. A browser has no such thread.
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: web, substituteWebPlatformChecks: web }]],
  };
};
