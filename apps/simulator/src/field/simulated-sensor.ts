// A camera or radar with a line of its own. It takes no orders: send it reports with `link.send('sensors', …)`.
import { DeviceLink, type DeviceAddress } from './device-link';

export const simulatedSensor = (address: DeviceAddress): DeviceLink =>
  new DeviceLink(address, { obey: () => 'unsupported', lapse: () => {}, status: () => ({}) });
