import { buildWeb } from './support/web-build';

buildWeb();
