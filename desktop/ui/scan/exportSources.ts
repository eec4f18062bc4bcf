/** An export as the user gave it. Without a handle, such as for a mail attachment, it cannot be deleted. */
export type ExportSource = {file: File; handle: FileSystemHandle | null};

// Chromium's File System Access API, which TypeScript's DOM library omits.
declare global {
  function showOpenFilePicker(options: {
    multiple: boolean;
    startIn: 'downloads';
  }): Promise<FileSystemFileHandle[]>;

  interface DataTransferItem {
    getAsFileSystemHandle(): Promise<FileSystemHandle | null>;
  }

  interface FileSystemHandle {
    requestPermission(options: {mode: 'readwrite'}): Promise<PermissionState>;
    remove(): Promise<void>;
  }
}

function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

/** Returns no source when the user closes the dialog. */
export async function pickExports(): Promise<ExportSource[]> {
  try {
    const handles = await showOpenFilePicker({
      multiple: true,
      startIn: 'downloads',
    });
    return await Promise.all(
      handles.map(async handle => ({file: await handle.getFile(), handle})),
    );
  } catch (error) {
    if (isDomException(error, 'AbortError')) {
      return [];
    }
    throw error;
  }
}

/** Call it synchronously in the drop handler: the items are emptied when the handler returns. */
export function getDroppedExports(
  dataTransfer: DataTransfer,
): Promise<ExportSource[]> {
  return Promise.all(
    [...dataTransfer.items].flatMap(item => {
      const file = item.getAsFile();
      return file
        ? [item.getAsFileSystemHandle().then(handle => ({file, handle}))]
        : [];
    }),
  );
}

/** Asks for write permission, so it must follow a click. Resolves only when the file is gone. */
export async function deleteExport({handle}: ExportSource): Promise<void> {
  const permission = await handle?.requestPermission({mode: 'readwrite'});
  if (!handle || permission !== 'granted') {
    throw new Error(`handle has no write permission: ${permission}`);
  }
  await handle.remove();
}
