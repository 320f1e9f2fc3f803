import { z } from 'zod';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

const messageSchema = z.union([
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), topic: z.string(), id: z.string() }),
]);

/** `ready` follows each connection, after which anything may have changed unreported. */
export type LiveMessage = z.infer<typeof messageSchema>;

interface Options {
  apiUrl: string;
  getAccessToken: () => string | null;
  renewAccessToken: () => Promise<unknown>;
  onMessage: (message: LiveMessage) => void;
}

/** Keeps a WebSocket to the server open, reconnecting with backoff, until the returned function is called. */
export function openLiveConnection({
  apiUrl,
  getAccessToken,
  renewAccessToken,
  onMessage,
}: Options): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function handleMessage({ data }: MessageEvent<string>): void {
    const message = messageSchema.safeParse(JSON.parse(data));
    if (!message.success) return;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    onMessage(message.data);
  }

  function handleClose({ code }: CloseEvent): void {
    // After a failed renewal the next connection is refused too, and renews again.
    if (code === UNAUTHORIZED_CLOSE_CODE) renewAccessToken().catch(() => undefined);
    reconnectTimer = setTimeout(connect, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: getAccessToken() }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
