import { afterAll, beforeAll } from 'vitest';
import { checkBroker } from '../support/broker-checks';
import { startStandIn } from '../support/stand-in';

let standIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());

checkBroker(() => standIn);
