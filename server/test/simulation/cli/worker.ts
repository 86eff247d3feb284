// A process that runs one history for each message, and answers with the result.
import { actions } from '../actions';
import { startSimulator } from '../simulator';

const simulators = {};

process.on('message', async ({ seed, postgresUrl = '', shrinkSeconds }) => {
  simulators[postgresUrl] ??= await startSimulator(postgresUrl);
  process.send(await simulators[postgresUrl].check(seed, { shrinkSeconds }));
});
process.on('disconnect', () => Promise.all(Object.values(simulators).map(({ close }) => close())));
// Ctrl-C reaches every process. The parent hears it too, and lets each finish and clear up.
process.on('SIGINT', () => undefined);
process.send({ actionNames: Object.keys(actions) });
