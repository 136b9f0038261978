import { take } from '../arena';

/** A growing array of references in the arena. All zeros is an empty one. */
@unmanaged
export class List<T> {
  length: i32;
  private capacity: i32;
  private items: usize;

  at(index: i32): T {
    return load<T>(this.items + index * sizeof<T>());
  }

  push(item: T): void {
    if (this.length === this.capacity) {
      this.capacity = max(256, this.capacity * 2);
      const larger = take(this.capacity * sizeof<T>());
      memory.copy(larger, this.items, this.length * sizeof<T>());
      this.items = larger;
    }
    store<T>(this.items + this.length++ * sizeof<T>(), item);
  }
}
