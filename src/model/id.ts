import uuid from 'react-native-uuid';

/** Returns a unique id. It is not secure enough to serve as a token. */
export function createId(): string {
  return uuid.v4();
}
