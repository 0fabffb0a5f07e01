* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1040px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 16px;
  background: #fff;
  color: #616161;
  font:
    16px/24px Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 18px 0;
}
header svg {
  display: block;
  height: 32px;
}
main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 20px;
}
footer {
  text-wrap: balance;
  padding: 32px 0 24px;
  font-size: 12px;
  line-height: 16px;
  text-align: center;
}
h1,
strong {
  color: #1d1f23;
  font-weight: 600;
}
h1 {
  margin-bottom: 4px;
  font-size: 24px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.button {
  padding: 16px 32px;
  border-radius: 16px;
  background: #1d1f23;
  color: #efe9e3;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}
.button:active {
  transform: scale(0.97);
}

.tile {
  padding: 8px 0 12px;
  border-radius: 16px;
  background: #f2efec;
}
.tile img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: contain;
}
.tile .back,
.tile:has([value='back']:checked) .front {
  display: none;
}
.tile:has([value='back']:checked) .back {
  display: block;
}

.sides {
  display: flex;
  width: fit-content;
  margin: auto;
  padding: 4px;
  border-radius: 12px;
  background: #e0d2c4;
}
.sides label {
  position: relative;
  padding: 8px 20px;
  border-radius: 8px;
  color: #1d1f23;
  font-size: 14px;
  font-weight: 500;
}
.sides label:has(:checked) {
  background: #fff;
}
.sides input {
  position: absolute;
  inset: -4px 0;
  width: 100%;
  height: 48px;
  appearance: none;
  cursor: pointer;
}

.summary {
  display: grid;
  gap: 16px;
}
.product {
  padding-top: 16px;
  border-top: 1px solid #eee6df;
  font-size: 14px;
}
.price {
  font-size: 20px;
}
.note {
  font-size: 12px;
  line-height: 16px;
  text-align: center;
}

.stores {
  display: flex;
  gap: 8px;
}
.stores .button {
  flex: 1;
  padding: 10px;
  border-radius: 12px;
  background: #f2efec;
  color: #1d1f23;
  font-size: 14px;
}

.unavailable {
  place-content: center;
  justify-items: center;
  text-align: center;
}
.unavailable svg {
  width: 200px;
}
.unavailable p {
  max-width: 340px;
  margin-top: 8px;
}

@media (min-width: 760px) {
  .design {
    grid-template-columns: 3fr 2fr;
    align-content: center;
    align-items: center;
    gap: 48px;
  }
  .design h1 {
    font-size: 40px;
  }
  .summary {
    gap: 24px;
  }
}
