export const MissionProofs = () => null;
