import { Dirs, FileSystem } from 'react-native-file-access';

export const phoneFileSystem = {
  ...FileSystem,
  // Where op-sqlite looks for a relative location, on Android and on iOS.
  databasesFolder: Dirs.DatabaseDir ?? Dirs.LibraryDir,
};
