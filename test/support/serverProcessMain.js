// The child process of startServerProcess(). It stops when its parent disconnects or exits.
import { startTestServer } from './testServer.js';

const server = await startTestServer(JSON.parse(process.argv[2]));

process.on('message', () => process.send(server.mailbox.messages));
process.once('disconnect', () => server.stop());
process.send({ url: server.url, databaseUrl: server.databaseUrl, storeUrl: server.storeUrl });
