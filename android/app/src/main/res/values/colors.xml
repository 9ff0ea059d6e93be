<resources>
    <color name="ground">#05232b</color>
</resources>
