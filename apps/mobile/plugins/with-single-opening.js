const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const FORGET_REPLAYED_ADDRESS = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/** Android restarts an app with the intent that first opened it, which would import the same book again. */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    activity.modResults.contents = CodeGenerator.mergeContents({
      src: activity.modResults.contents,
      newSrc: FORGET_REPLAYED_ADDRESS,
      tag: 'single-opening',
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activity;
  });
