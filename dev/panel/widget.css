.widgets {
  display: grid;
  grid-template-columns: 156px minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.widgets label {
  display: grid;
  gap: 8px;
}

.widgets .widget {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  gap: 6px;
  height: 156px;
  padding: 16px;
  border-radius: 22px;
  background: #1e1e1e;
  box-shadow: inset 0 0 0 1px #2c2c2c;
  color: #aaa;
  font-size: 12px;
  line-height: 1.25;
  text-align: left;
}

.widget.medium {
  grid-column: span 2;
}

.widget > :empty {
  display: none;
}

.widget .heading {
  color: #4da3ff;
  font-size: 13px;
  font-weight: 700;
}

.widget :is(.message, strong) {
  color: #fff;
  font-size: 15px;
  font-weight: 600;
}

.widget :is(.row, .texts) {
  display: flex;
  align-items: center;
  column-gap: 6px;
  white-space: nowrap;
}

.widget .texts {
  flex: 1;
  justify-content: space-between;
  min-width: 0;
}

.widget strong {
  overflow: hidden;
  text-overflow: ellipsis;
}

.widget.small .texts {
  flex-direction: column;
  align-items: stretch;
}

.widget.small strong {
  font-size: 13px;
}

.widget .footer {
  margin-top: auto;
}
