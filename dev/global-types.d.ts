// This program holds app and server code, and React Native declares globals such as `setTimeout`
// too. Loading Node's types first gives their overloads priority.
/// <reference types="node" />
