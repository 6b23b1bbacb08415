/**
 * PushService is the whole of what the app asks of a push provider. An operator hands one to `start` as `push`.
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Gives the token by which the server's `push.send` reaches this
 *     install. It is called again whenever the app comes to the front, so a token may change.
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Hands over each message that arrives
 *     while the app runs, and gives the function that stops. The app shows these itself.
 *
 * @typedef {object} PushMessage
 * @property {string} tag Messages with one tag are one notification.
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data What a tap hands back to the app.
 * @property {boolean} urgent An alarm or its test. While the app is closed the provider must have the phone show it at
 *     high priority, on the channel "alarms" with the sound "alarm.wav", and any other on the channel "notices".
 */
import { createAction } from '@reduxjs/toolkit';

// Both carry a message's `data`. They sit below the features because two of them listen.
export const pushArrived = createAction('push/arrived');
export const noticeTapped = createAction('push/tapped');
