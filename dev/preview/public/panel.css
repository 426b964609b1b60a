body {
  margin: 0;
  background: #dde1ea;
  color: #121820;
  font:
    14px Inter-Regular,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}
iframe {
  max-height: calc(100vh - 52px);
  border: 10px solid #121820;
  border-radius: 48px;
  background: #121820;
}
aside {
  display: grid;
  gap: 12px;
  width: 330px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
h2 {
  margin: 0;
  font: 15px Inter-SemiBold;
}
p {
  margin: 0;
  color: #566273;
  overflow-wrap: anywhere;
}
a {
  color: #085ca7;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
input,
select,
button {
  max-width: 100%;
  padding: 6px 10px;
  border: 1px solid #c9d0db;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
button {
  border: 0;
  background: #e4effa;
  color: #085ca7;
  font-family: Inter-SemiBold;
  cursor: pointer;
}

/* In a phone-sized window the app fills the screen and the controls follow below it. */
@media (max-width: 500px) {
  main {
    gap: 16px;
    padding: 0;
  }
  iframe {
    width: 100vw;
    height: 100vh;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
}
