/** Takes the lock for as long as the page lives. Resolves to false when another window has it. */
function acquireLock(name: string): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    });
  });
}

/** Returns `?device=`, or else the first name that no open window uses, and puts it in the URL. */
export async function claimDeviceName(): Promise<string> {
  const requestedName = new URLSearchParams(location.search).get('device');
  if (requestedName) {
    await acquireLock(requestedName);
    return requestedName;
  }

  let deviceNumber = 1;
  while (!(await acquireLock(`phone-${deviceNumber}`))) deviceNumber += 1;
  history.replaceState(null, '', `?device=phone-${deviceNumber}`);
  return `phone-${deviceNumber}`;
}
