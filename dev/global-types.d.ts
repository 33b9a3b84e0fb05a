// This program holds app and server code. The later declaration of a global such as `setTimeout`
// wins, so React Native's are loaded first and server code gets Node's.
import 'react-native';
