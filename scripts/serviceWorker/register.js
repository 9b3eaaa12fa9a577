/** Switches to a downloaded release only at start-up, when a reload can lose nothing. */
async function activateWaitingRelease() {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting || !navigator.serviceWorker.controller) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage('activate');
}

// Service workers exist only in secure contexts.
if ('serviceWorker' in navigator) {
  void activateWaitingRelease();
  window.addEventListener('load', () => navigator.serviceWorker.register('/service-worker.js'));
}
