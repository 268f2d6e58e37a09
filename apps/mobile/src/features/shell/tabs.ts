export const tabs = [
  { route: 'index', title: 'Today', icon: 'today' },
  { route: 'training', title: 'Training', icon: 'barbell' },
  { route: 'log', title: 'Log', icon: 'create' },
  { route: 'trends', title: 'Trends', icon: 'stats-chart' },
  { route: 'ask', title: 'Ask', icon: 'chatbubble-ellipses' },
] as const;
