// Keeps a page current: by stream where it has one, and otherwise by polling.
const POLL_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = 35_000;
const TICK_INTERVAL_MS = 250;

const content = document.querySelector('main');
const offlineBanner = document.querySelector('.offline');
let stream = null;
let lastEventTime = 0;
let serverTimeOffsetMs = 0;

function showContent(html) {
  const scrollOffsets = [...content.querySelectorAll('.scroller')].map((box) => box.scrollLeft);
  content.innerHTML = html;
  content.querySelectorAll('.scroller').forEach((box, index) => {
    box.scrollLeft = scrollOffsets[index] ?? 0;
  });
  offlineBanner.hidden = true;
  updateClocks();
}

function updateClocks() {
  for (const clock of content.querySelectorAll('[data-zero-time]')) {
    const remainingMs = clock.dataset.zeroTime - Date.now() - serverTimeOffsetMs;
    const seconds = Math.max(0, Math.min(clock.dataset.seconds, Math.ceil(remainingMs / 1000)));
    clock.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  }
}

function openStream() {
  stream?.close();
  if (!content.dataset.streamUrl || document.hidden) return;
  stream = new EventSource(content.dataset.streamUrl);
  stream.addEventListener('content', (event) => showContent(event.data));
  stream.addEventListener('heartbeat', (event) => {
    lastEventTime = Date.now();
    serverTimeOffsetMs = Date.parse(JSON.parse(event.data).serverTime) - lastEventTime;
  });
}

function isStreamHealthy() {
  const isOpen = stream?.readyState === EventSource.OPEN;
  return isOpen && Date.now() - lastEventTime < HEARTBEAT_TIMEOUT_MS;
}

async function pollPage() {
  if (document.hidden || isStreamHealthy()) return;
  try {
    const response = await fetch(location.href, { signal: AbortSignal.timeout(POLL_INTERVAL_MS) });
    if (!response.ok && response.status !== 404) throw new Error(`HTTP ${response.status}`);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (isStreamHealthy()) return;
    showContent(page.querySelector('main').innerHTML);
    openStream();
  } catch {
    offlineBanner.hidden = false;
  }
}

openStream();
setInterval(pollPage, POLL_INTERVAL_MS);
setInterval(updateClocks, TICK_INTERVAL_MS);
document.addEventListener('visibilitychange', () => {
  stream?.close();
  void pollPage();
});
