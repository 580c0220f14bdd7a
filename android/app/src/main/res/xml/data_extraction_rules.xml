<data-extraction-rules>
    <!-- A new phone takes the scenes, unsent work included. The tokens' key can't leave this one, so they stay too. -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
