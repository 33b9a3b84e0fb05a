module.exports = {
  dependencies: {
    // On iOS only dev/phone uses it. In a release it would take notification taps from Firebase.
    'react-native-notify-kit': { platforms: { ios: { configurations: ['Debug'] } } },
  },
};
