import type { AlertTarget, DeviceBody } from '@parliament/minutes/backend';

export interface Push {
  token: string;
  platform: DeviceBody['platform'];
  title: string;
  body: string;
  data: AlertTarget;
  /** The follow and the day. A phone treats two notifications with one id as the same. */
  collapseId: string;
}

export interface PushResult {
  outcome:
    | 'sent'
    /** Not sent: this token will never work again. */
    | 'dead-token'
    /** Not sent: something is wrong with this push. */
    | 'rejected'
    /** Not sent: the gateway is down, busy or set up wrongly. */
    | 'unavailable'
    /** Perhaps sent, so it must not be sent again. */
    | 'unknown';
  retryAfterMs?: number;
}

export interface PushSender {
  send(push: Push): Promise<PushResult>;
}
