export interface FakeDisk {
  /** While it is set, writing rows and adding photos fail. Removing them still works. */
  full: boolean;
}

export function requireSpace(disk: FakeDisk): void {
  if (disk.full) {
    throw new Error('ENOSPC: no space left on device');
  }
}
