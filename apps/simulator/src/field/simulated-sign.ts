// A speed sign or a message sign. It goes blank when its order expires.
import { DeviceLink, type DeviceAddress } from './device-link';

export class SimulatedSign {
  limitKmh: number | null = null;
  text: string | null = null;
  readonly link: DeviceLink;

  constructor(address: DeviceAddress, kind: 'speed_sign' | 'message_sign') {
    this.link = new DeviceLink(address, {
      obey: (order) => {
        if (order.type === 'limit' && kind === 'speed_sign') this.limitKmh = order.limitKmh;
        else if (order.type === 'message' && kind === 'message_sign') this.text = order.text;
        else return 'unsupported';
        return null;
      },
      lapse: () => (this.limitKmh = this.text = null),
      status: () => ({}),
    });
  }
}
