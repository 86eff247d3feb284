// Metro bundles whatever a library's index file names. The app never runs these parts, so a release
// build gets an empty module for each. A rule that stops matching after an upgrade only costs bytes.
const onPhones = [
  // Icons for native tabs, which on Android bring a font of 1 MB.
  { from: /\/expo-router\//, parts: /\/materialIconConverter\.android\.js$/ },
];

// The browser tests run what is left.
const onTheWeb = [
  {
    // Libraries take all of react-native-web by its index. Our own imports bypass that, and so this rule.
    from: /react-native-web\/dist\/index\.js$/,
    parts:
      /\/exports\/(CheckBox|Clipboard|FlatList|ImageBackground|LayoutAnimation|PanResponder|Picker|ProgressBar|SectionList|Switch|Touchable\w*|VirtualizedList|YellowBox)\//,
  },
  // Lists are FlashLists.
  { from: /\/Animated\/Animated\.js$/, parts: /\/Animated(Flat|Section)List\.js$/ },
  { from: /\/flash-list\/dist\/index\.js$/, parts: /\/benchmark\/|\/AnimatedFlashList\.js$/ },
  // Screens draw their own headers, and the tab bar is ours.
  {
    from: /\/expo-router\//,
    parts:
      /\/elements\/(Badge|Button|PlatformPressable|Header\/Header(BackButton|Background|Button|Title)?)\.js$|\/BottomTabItem\.js$|\/stack-utils\/(toolbar\/|StackSearchBar)/,
  },
  // The sitemap is turned off, and only iOS previews links.
  { from: /\/expo-router\//, parts: /\/(Sitemap|useSitemap|LinkWithPreview|HrefPreview)\.js$/ },
];

const slashed = (path) => path.replaceAll('\\', '/');

exports.isUnused = (platform, importer, file) =>
  (platform === 'web' ? onTheWeb : onPhones).some(
    ({ from, parts }) => from.test(slashed(importer)) && parts.test(slashed(file)),
  );
