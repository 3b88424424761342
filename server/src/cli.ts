import { readConfig } from './config';
import { serve, serveDemo } from './serve';

await (process.argv[2] === 'demo' ? serveDemo : serve)(readConfig(process.env));
