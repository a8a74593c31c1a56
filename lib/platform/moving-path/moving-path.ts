export { Path as MovingPath } from 'react-native-svg';
