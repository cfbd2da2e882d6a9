import { createHistory } from '@/services/runtime/data/history';
import { createHistoryEdits } from '@/services/runtime/data/historyEdits';

import { launch } from './app';
import { Bedside } from './bedside';

export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** A bedside whose commands go through the runtime, and whose time is the device's. */
export class LiveBedside extends Bedside {
  constructor(app) {
    super(app.runtime.session.store.getState().state);
    Object.assign(this, app);
    const reads = createHistory(app.runtime.storage);
    this.history = { ...reads, ...createHistoryEdits(app.runtime, reads) };
    app.runtime.session.store.subscribe(() => {
      this.state = app.runtime.session.store.getState().state;
    });
  }

  get sessionId() {
    return this.runtime.session.store.getState().sessionId;
  }

  get offer() {
    return this.runtime.recorder.offer.getState().checkpoint;
  }

  get status() {
    return this.runtime.storage.status.getState();
  }

  send(command) {
    this.refusal = this.runtime.session.dispatch(command);
    return this;
  }

  /** Lets real time pass, and the writes that it brings finish. */
  async pass(realMs) {
    for (let left = realMs; left > 0; left -= 250) {
      this.device.clock.advance(Math.min(left, 250));
      await settled();
    }
  }

  async storedEvents(sessionId = this.sessionId) {
    return (await this.repository.listEvents({ sessionId })).map(({ json }) => JSON.parse(json));
  }

  /** The app dies with no chance to write, and is opened again. */
  crash() {
    this.runtime.stop();
    return liveBedside(this);
  }
}

export async function liveBedside(options) {
  const bedside = new LiveBedside(await launch(options));
  await settled();
  return bedside;
}
