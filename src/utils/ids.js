import uuid from 'react-native-uuid';

export const UUID_SOURCE =
  '[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';

export function createId() {
  return uuid.v4();
}
