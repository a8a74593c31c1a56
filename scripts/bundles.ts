import { runExpo } from './support/run';

runExpo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', 'dist-phone']);
