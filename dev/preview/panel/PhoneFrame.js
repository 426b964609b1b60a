import { useControls } from './panelInputs';
import { selectedLogin, signInOnStart } from './testSignIn';

function handleLoad(event) {
  if (selectedLogin) {
    signInOnStart(event.target.contentDocument, selectedLogin);
  }
}

export const PhoneFrame = () => {
  const { language, colorScheme, screenSize } = useControls();
  const [width, height] = screenSize.split('x');
  return (
    <div className="phone">
      <iframe
        key={language}
        title="Jalon"
        src={`/app.html${location.search}`}
        allow="camera; microphone"
        width={width}
        height={height}
        style={{ colorScheme }}
        onLoad={handleLoad}
      />
    </div>
  );
};
