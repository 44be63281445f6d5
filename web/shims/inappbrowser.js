export default {
  isAvailable: async () => true,
  open: async url => window.open(url, '_blank', 'noreferrer'),
};
