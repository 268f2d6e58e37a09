// The server as a process of its own, so that a test can kill it.
import { readSettings, startServer } from '../src';

console.log((await startServer(readSettings(process.env))).url);
