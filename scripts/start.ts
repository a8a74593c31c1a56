import { serveWeb } from './support/serve';
import { buildWebIfStale } from './support/web-build';

buildWebIfStale();
void serveWeb(Number(process.env.PORT ?? 8081)).then(({ url }) => console.log(`Vastu Floor Plan is at ${url}`));
