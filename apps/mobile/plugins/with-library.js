const { AndroidConfig, withGradleProperties, withInfoPlist } = require('expo/config-plugins');

const DJVU_TYPE = 'com.lizardtech.djvu';
const DJVU_MIME_TYPES = ['image/vnd.djvu', 'image/x-djvu', 'image/djvu'];
/** Android's default of 6 MB holds about 6,000 books. */
const ASYNC_STORAGE_MB = '256';

const viewFilter = (data) => ({ action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data });

/** Offers the app under "Open with" for PDF and DjVu, and sets up the catalogue's storage. */
module.exports = function withLibrary(config) {
  config.android.intentFilters = [
    ...(config.android.intentFilters ?? []),
    viewFilter(['application/pdf', ...DJVU_MIME_TYPES].map((mimeType) => ({ scheme: 'content', mimeType }))),
    // For senders that know no type for DjVu. A pattern needs a host, and stops at the first dot it meets.
    viewFilter(
      [1, 2, 3].map((dots) => ({
        scheme: 'content',
        host: '*',
        mimeType: 'application/octet-stream',
        pathPattern: `${'.*\\\\.'.repeat(dots)}djvu`,
      })),
    ),
  ];

  config = withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_MB,
    );
    return gradle;
  });

  return withInfoPlist(config, (plist) => {
    Object.assign(plist.modResults, {
      // By default a restored phone would have the books and their notes, but no catalogue.
      RCTAsyncStorageExcludeFromBackup: false,
      // The system then hands over a copy, which needs no security scope to read.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Book',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf', DJVU_TYPE],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: DJVU_TYPE,
          UTTypeDescription: 'DjVu document',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['djvu'], 'public.mime-type': DJVU_MIME_TYPES },
        },
      ],
    });
    return plist;
  });
};
