export const withPlaceNames = async (_reader, sessions) =>
  sessions.map(session => ({
    ...session,
    placeName: session.savedLocation ?? session.town ?? 'Unnamed place',
  }));
