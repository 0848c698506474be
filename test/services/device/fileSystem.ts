/** Stands in for @dr.pogodin/react-native-fs, with the files in memory. */
export const files = new Set<string>();

export const DocumentDirectoryPath = '/app/Documents';
export const LibraryDirectoryPath = '/app/Library';
export const TemporaryDirectoryPath = '/app/tmp';

const withoutScheme = path => path.replace('file://', '');

export const mkdir = jest.fn();
export const getFSInfo = jest.fn();

export const exists = async path => files.has(withoutScheme(path));

export const unlink = jest.fn(async uri => {
  const path = withoutScheme(uri);
  const doomed = [...files].filter(
    file => file === path || file.startsWith(`${path}/`),
  );
  if (doomed.length === 0) {
    throw new Error('File does not exist');
  }
  doomed.forEach(file => files.delete(file));
});

export async function moveFile(from, to) {
  if (!files.delete(from)) {
    throw new Error('File does not exist');
  }
  files.add(to);
}

export async function readdir(folder) {
  return [...files]
    .filter(file => file.startsWith(`${folder}/`))
    .map(file => file.slice(folder.length + 1).split('/')[0]);
}

export async function readDir(folder) {
  const paths = (await readdir(folder)).map(name => `${folder}/${name}`);
  return paths.map(path => ({path, isFile: () => files.has(path)}));
}
