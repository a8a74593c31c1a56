import { runExpo } from './support/run';

const [platform, ...options] = process.argv.slice(2);

// Only the development variant may use the network, which Metro needs.
const variant = { APP_VARIANT: 'development' };
runExpo(['prebuild', '--clean', '--platform', platform], variant);
runExpo([`run:${platform}`, ...options], variant);
