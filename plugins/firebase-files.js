const { existsSync } = require('node:fs');
const { join } = require('node:path');

const ifPresent = (name) => (existsSync(join(__dirname, '..', name)) ? `./${name}` : undefined);

/** Firebase's config files, where they exist. Without them the app is built with no Firebase code at all. */
const files = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };

// Firebase's plugin cannot be applied to one platform only.
if (Boolean(files.android) !== Boolean(files.ios))
  throw new Error('Crash reports need both google-services.json and GoogleService-Info.plist, or neither.');

module.exports = { firebaseFiles: files, hasFirebase: Boolean(files.android) };
