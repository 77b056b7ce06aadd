.files {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;

  &:empty {
    display: none;
  }

  .mine & {
    justify-content: end;
  }

  img {
    max-width: 220px;
    height: 110px;
    border-radius: 12px;
    object-fit: cover;
  }

  .button {
    padding-inline: 8px;
    font: var(--small);
  }

  span {
    max-width: 140px;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
