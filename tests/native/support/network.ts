// React Native's own XMLHttpRequest and WebSocket need native code, so Node's take their place.
import { WebSocket } from 'ws';
import NodeRequest from 'xhr2';

Object.assign(globalThis, { XMLHttpRequest: NodeRequest, WebSocket });
