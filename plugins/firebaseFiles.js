/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const firebaseFiles = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase's plugins and native modules fail the build without these files. */
const hasFirebase = Object.values(firebaseFiles).every((file) =>
  existsSync(path.join(__dirname, '..', file)),
);

module.exports = { firebaseFiles, hasFirebase };
