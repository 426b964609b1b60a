export const VoiceNoteScreen = () => null;
