import {formatCount} from '../../utils/plural';

/** How a sentence names each location. Moves happen only on iOS. */
export const LOCATION_NAMES = {local: 'this iPhone', icloud: 'iCloud'};

export function describeFinishedMove(destination, collisionCounts) {
  const {notes, media} = collisionCounts;
  return [
    `Moved to ${LOCATION_NAMES[destination]}.`,
    notes > 0 &&
      `${formatCount(notes, 'note')} with a name already in use got a number.`,
    media > 0 && 'Older versions are under Unused recordings and tabs.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the banner for the status of `locationStore`, or null. */
export function buildLocationBanner(locationStore) {
  const {status, location, isICloudAvailable} = locationStore;
  const resumeMove = () => locationStore.resumeMove();
  switch (status) {
    case 'fallback':
      return {
        text: 'iCloud isn’t available, so its notes aren’t shown. New work is saved on this iPhone.',
        isDismissible: true,
      };
    case 'icloud-returned':
      return {
        text: 'iCloud is back. Some of your files are only on this iPhone.',
        actions: [
          {
            label: 'Leave them here',
            variant: 'quiet',
            onPress: () =>
              locationStore.switchLocation('icloud', {shouldMoveFiles: false}),
          },
          {label: 'Move to iCloud', onPress: resumeMove},
        ],
      };
    case 'move-incomplete':
      return isICloudAvailable
        ? {
            text: `Some files haven’t moved to ${LOCATION_NAMES[location]} yet.`,
            actions: [{label: 'Try again', onPress: resumeMove}],
          }
        : {
            text: 'Some files are still in iCloud. They will move here when it’s available.',
            isDismissible: true,
          };
    case 'resuming':
      return {
        text: `Moving your files to ${
          LOCATION_NAMES[locationStore.chosenLocation]
        }…`,
      };
    default:
      return null;
  }
}
