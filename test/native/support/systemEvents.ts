import { EventEmitter } from 'node:events';
import { AppState, Linking } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

/** React Native's Jest preset discards the listeners of AppState and Linking. */
export function installSystemEvents() {
  AppState.currentState = 'active';
  for (const eventSource of [AppState, Linking]) {
    eventSource.addEventListener.mockImplementation((eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    });
  }
}

export function setAppState(state) {
  AppState.currentState = state;
  emitter.emit('change', state);
}

export const linkingModule = Object.assign(new globalThis.expo.NativeModule(), {
  url: null,
  getLinkingURL: () => linkingModule.url,
});

export function openAppLink(url) {
  linkingModule.url = url;
  linkingModule.emit('onURLReceived', { url });
  emitter.emit('url', { url });
}
