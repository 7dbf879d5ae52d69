import {autorun} from 'mobx';
import {ICloudContainer} from '../api/ICloudContainer';
import {LocationJournal} from '../storage/location/LocationJournal';
import {LocationResolver} from '../storage/location/LocationResolver';
import {StorageLocations} from '../storage/location/StorageLocations';
import {StorageRoot} from '../storage/StorageRoot';
import {buildLocationBanner} from '../stores/location/location_messages';
import {LocationStore} from '../stores/location/LocationStore';

const BANNER_KEY = 'location';

export function createStorageServices(device, services) {
  const {fileSystem, lifecycle, messageStore, settingsStore} = services;
  const container = new ICloudContainer(device);
  const locations = new StorageLocations({fileSystem, container});
  const storageRoot = new StorageRoot({localDriver: locations.localDriver});
  const journal = new LocationJournal({keyValueStorage: device.AsyncStorage});
  const locationStore = new LocationStore({
    storageRoot,
    locations,
    journal,
    resolver: new LocationResolver({locations, journal}),
    settingsStore,
    messageStore,
  });

  lifecycle.onForeground(() => locationStore.refresh());
  storageRoot.onFailure(() => locationStore.checkForLostICloud());
  autorun(() => {
    const banner = buildLocationBanner(locationStore);
    if (banner) {
      messageStore.setBanner(BANNER_KEY, banner);
    } else {
      messageStore.clearBanner(BANNER_KEY);
    }
  });
  return {storageRoot, locationStore};
}

export function startStorageServices({locationStore}) {
  return locationStore.start();
}
