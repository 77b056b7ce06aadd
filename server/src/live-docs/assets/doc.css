article {
  display: grid;
  gap: 0.875rem;
}
article > header {
  display: grid;
  gap: 0.25rem;
  padding-bottom: 1rem;
  border-bottom: 1px solid var(--line);
}
.words {
  white-space: pre-wrap;
}
.item {
  display: flex;
  gap: 0.75rem;
}
.box {
  flex: none;
  display: grid;
  place-content: center;
  width: 1.375rem;
  height: 1.375rem;
  margin-top: 0.0625rem;
  border: 2px solid var(--muted);
  border-radius: 50%;
}
.done .box {
  border-color: var(--success);
}
.done .box::after {
  content: '';
  width: 0.25rem;
  height: 0.5rem;
  border: solid var(--success);
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}
img {
  display: block;
  max-width: 100%;
  border-radius: 6px;
}
figcaption,
#connection {
  padding-top: 0.25rem;
  font-size: 0.875rem;
}
