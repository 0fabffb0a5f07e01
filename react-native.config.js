module.exports = {
  dependencies: {
    // Its build phase fails without GoogleService-Info.plist. ios/scripts/configure-crashlytics.sh
    // replaces it.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
