import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export const Glyph = ({ name }) => (
  <span aria-hidden className="glyph">
    {String.fromCodePoint(glyphMap[name])}
  </span>
);

export const Section = ({ icon, title, children }) => (
  <section>
    <h2>
      <Glyph name={icon} />
      {title}
    </h2>
    {children}
  </section>
);
