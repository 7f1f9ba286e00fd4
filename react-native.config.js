// Read by `npx react-native-asset`. Android reads its tones from res/raw, which that tool skips.
module.exports = {
  assets: ['./assets/fonts'],
  iosAssets: ['./assets/sounds'],
};
