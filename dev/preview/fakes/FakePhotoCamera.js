export const FakePhotoCamera = () => null;
